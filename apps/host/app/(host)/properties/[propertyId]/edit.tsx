export { EditPropertyScreen as default } from '@/features/properties/edit-property-screen';
