"""The site's YouTube channel."""
