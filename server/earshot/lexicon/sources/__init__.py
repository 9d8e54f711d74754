"""One reader for each data source."""
