"""Create, update, delete, restore and purge for user-edited records."""
