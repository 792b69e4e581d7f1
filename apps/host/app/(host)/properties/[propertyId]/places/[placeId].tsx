export { EditPlaceScreen as default } from '@/features/places/edit-place-screen';
