"""The six TV themes and the settings that choose and order the slides."""
