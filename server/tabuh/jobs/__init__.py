"""Background and periodic jobs."""
