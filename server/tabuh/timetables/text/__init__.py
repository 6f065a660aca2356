"""Parsers for the dates, times and names that timetables print."""
