"""One reader for each data source. Readers use the packages' data files, not their code."""
