"""The logo and donation QR code of the site."""
