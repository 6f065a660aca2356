"""Users, devices and join codes."""
