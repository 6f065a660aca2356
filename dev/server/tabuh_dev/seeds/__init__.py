"""Sample data. Each module defines seed_sample_data and may define seed_baseline_data."""
