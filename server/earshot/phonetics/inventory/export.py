"""Prints the inventory for the app's geometry tests and the contact sheet.

Usage: python -m earshot.phonetics.inventory.export > ../test-fixtures/phonemes.json
"""

import json
import sys

from . import PHONEMES, Pose


def export_inventory() -> dict[str, list[dict[str, object]]]:
    return {
        symbol: [_export_pose(pose) for pose in phoneme.poses]
        for symbol, phoneme in PHONEMES.items()
    }


def _export_pose(pose: Pose) -> dict[str, object]:
    return {
        "place": pose.place,
        "manner": pose.manner,
        "isVoiced": pose.is_voiced,
        "isNasal": pose.is_nasal,
        "tongueX": pose.tongue_x,
        "tongueY": pose.tongue_y,
        "jawOpening": pose.jaw_opening,
        "lipOpening": pose.lip_opening,
        "lipRounding": pose.lip_rounding,
        "lipSpreading": pose.lip_spreading,
    }


if __name__ == "__main__":
    sys.stdout.write(json.dumps(export_inventory(), ensure_ascii=False, indent=2) + "\n")
