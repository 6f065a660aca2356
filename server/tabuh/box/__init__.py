"""The box's identity and site profile."""
