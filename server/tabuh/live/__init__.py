"""Live broadcasts."""
