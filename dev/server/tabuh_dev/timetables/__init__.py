"""Generates kuliah timetables with invented names, for tests and the accuracy benchmark."""
