from collections import Counter
from dataclasses import dataclass, field


@dataclass
class ImportReport:
    imported_count: int = 0
    unchanged_count: int = 0
    queued_count: int = 0
    errors: list[str] = field(default_factory=list)
    # What the job kinds stored, such as {"clips": 12}.
    totals: Counter[str] = field(default_factory=Counter)

    def format_summary(self) -> str:
        action = (
            f"Queued {self.queued_count}"
            if self.queued_count
            else f"Imported {self.imported_count}"
        )
        summary = f"{action}, unchanged {self.unchanged_count}, failed {len(self.errors)}."
        totals = ", ".join(f"{name}: {count:,}" for name, count in self.totals.items())
        return f"{summary} Stored {totals}." if totals else summary
