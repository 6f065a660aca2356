export { BrandingScreen as default } from '@/components/branding/BrandingScreen';
