export { OccasionsScreen as default } from '@/features/occasions/occasions-screen';
