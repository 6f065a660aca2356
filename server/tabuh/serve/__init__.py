"""The long-running server processes, and the parent that forks them."""
