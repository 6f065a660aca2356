"""Prayer times, their sources and their settings."""
