"""The products on sale. Both stores use the same ids."""

from enum import StrEnum


class Plan(StrEnum):
    FREE = "free"
    TRIAL = "trial"
    MONTHLY = "monthly"
    YEARLY = "yearly"


MONTHLY_PRODUCT_ID = "counterfoil.ai.monthly"
YEARLY_PRODUCT_ID = "counterfoil.ai.yearly"

PLANS_BY_PRODUCT_ID = {MONTHLY_PRODUCT_ID: Plan.MONTHLY, YEARLY_PRODUCT_ID: Plan.YEARLY}
