from earshot.lexicon.records import EntryRecord


class RecordTable(dict[str, EntryRecord]):
    """Records by spelling. Indexing creates a missing record; `get` and `in` do not."""

    def __missing__(self, spelling: str) -> EntryRecord:
        record = self[spelling] = EntryRecord(spelling)
        return record

    def has_senses(self, spelling: str) -> bool:
        return spelling in self and bool(self[spelling].senses)
