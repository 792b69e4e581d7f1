export { PlaceSearchScreen as default } from '@/features/places/place-search-screen';
