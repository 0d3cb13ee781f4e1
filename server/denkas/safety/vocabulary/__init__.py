"""Named Turkish and English vocabularies. `denkas.safety.matching` explains their notation."""
