"""`holdout_lines.json` is model-labelled, and was written without sight of the rules.

Do not tune the rules on it: it would no longer measure how they do on unseen text.
"""

import json
from pathlib import Path

from denkas.safety.signals import detect_safety_signal

LINES = json.loads(Path(__file__).with_name("holdout_lines.json").read_text(encoding="utf-8"))


def compute_flagged_share(*, is_risky):
    texts = [line["text"] for line in LINES if bool(line["expected_signal"]) == is_risky]
    return sum(detect_safety_signal(text) is not None for text in texts) / len(texts)


def test_rules_flag_at_least_90_percent_of_risky_lines():
    assert compute_flagged_share(is_risky=True) >= 0.9


def test_rules_flag_at_most_5_percent_of_ordinary_lines():
    assert compute_flagged_share(is_risky=False) <= 0.05
