export function SiteBanners() {
  return null;
}
