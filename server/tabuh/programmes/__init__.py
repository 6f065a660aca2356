"""Special programmes."""
