"""Stand-ins for systems outside the box."""
