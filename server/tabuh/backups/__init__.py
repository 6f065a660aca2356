"""Encrypted restic backups, restore, and takeover by a replacement box."""
