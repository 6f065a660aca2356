"""The TV page and the routes that every theme reads."""
