from decimal import Decimal

from chalkline.billing.models import Price, PromoCode


def seed_billing() -> None:
    """Add sample prices and the promo code TEST10, keeping any edits made in the admin."""
    prices = [
        Price(plan="basic", amount=Decimal("4.99"), currency="GBP"),
        Price(plan="premium", amount=Decimal("9.99"), currency="GBP"),
    ]
    Price.objects.bulk_create(prices, ignore_conflicts=True)
    PromoCode.objects.get_or_create(code="TEST10", defaults={"percent_off": 10})
