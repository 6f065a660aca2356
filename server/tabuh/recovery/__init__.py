"""The recovery key, which encrypts backups and enrols a new Administrator phone."""
