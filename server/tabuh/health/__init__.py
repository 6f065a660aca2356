"""Box health, and warning mail through the site's own SMTP server."""
