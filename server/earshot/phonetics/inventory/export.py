"""Prints the inventory for the app's geometry tests and the contact sheet.

Usage: python -m earshot.phonetics.inventory.export > ../test-fixtures/phonemes.json
"""

import json
import sys

from earshot.phonetics.inventory import PHONEMES, serialize_pose


def export_inventory() -> dict[str, list[dict[str, object]]]:
    return {
        symbol: [serialize_pose(pose) for pose in phoneme.poses]
        for symbol, phoneme in PHONEMES.items()
    }


if __name__ == "__main__":
    sys.stdout.write(json.dumps(export_inventory(), ensure_ascii=False, indent=2) + "\n")
