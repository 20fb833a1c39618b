"""Food energy conversions."""

KJ_PER_KCAL = 4.184


def compute_kcal(*, protein_g: float, carbs_g: float, fat_g: float) -> float:
    """Return the energy of the given macros by the Atwater factors."""
    return 4 * protein_g + 4 * carbs_g + 9 * fat_g
