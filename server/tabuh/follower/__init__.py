"""The kiosk's side of a follower TV: pairing, and the pinned connection to the main box."""
