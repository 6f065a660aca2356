"""Funds, entries, month closes and statements."""
