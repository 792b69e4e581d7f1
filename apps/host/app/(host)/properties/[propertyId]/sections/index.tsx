export { CustomSectionsScreen as default } from '@/features/sections/custom-sections-screen';
