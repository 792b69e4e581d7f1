export { PropertyLayout as default } from '@/features/properties/property-layout';
