from typing import Any

from django import forms

from chalkline.accounts.models import User
from chalkline.billing.models import MAX_PROMO_CODE_LENGTH, PromoCode
from chalkline.billing.plans import PaidPlanKey
from chalkline.billing.promo_codes import find_promo_code
from chalkline.core.choices import build_choices
from chalkline.core.errors import ApiError


class SelectionForm(forms.Form):
    plan = forms.ChoiceField(
        choices=build_choices(PaidPlanKey),
        error_messages=dict.fromkeys(["required", "invalid_choice"], "Choose a plan."),
    )
    promo_code = forms.CharField(max_length=MAX_PROMO_CODE_LENGTH, required=False)

    def __init__(self, user: User, data: dict[str, Any]) -> None:
        super().__init__(data)
        self.user = user

    def clean_promo_code(self) -> PromoCode | None:
        code = self.cleaned_data["promo_code"]
        try:
            return find_promo_code(user=self.user, code=code) if code else None
        except ApiError as error:
            raise forms.ValidationError(error.message) from error
