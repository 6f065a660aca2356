"""The main TV, follower TVs and their pairing."""
