export { NewPropertyScreen as default } from '@/features/properties/new-property-screen';
