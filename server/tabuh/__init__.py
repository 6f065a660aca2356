"""The server on a Tabuh TV box."""
