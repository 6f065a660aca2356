"""Development entry point, fakes and sample data for the server."""
