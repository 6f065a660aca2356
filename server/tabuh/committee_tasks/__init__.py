"""The committee's to-do list."""
