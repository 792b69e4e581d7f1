export { NewPlaceScreen as default } from '@/features/places/new-place-screen';
