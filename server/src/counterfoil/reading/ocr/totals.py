"""Selection of the amount paid among a receipt's totals."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import accumulate, pairwise, takewhile

from counterfoil.reading.ocr.amounts import detect_fraction_digit_count, find_amounts
from counterfoil.reading.ocr.labels import Role, classify_line
from counterfoil.reading.ocr.layout import Line

TOTAL_ROLES = (Role.FINAL_TOTAL, Role.TOTAL)
SUM_ROLES = (*TOTAL_ROLES, Role.POSSIBLE_TOTAL, Role.SUBTOTAL)
PAYMENT_ROLES = (Role.CASH, Role.CASHLESS_PAYMENT, Role.AMOUNT_PAID)
CASH_ROUNDING_STEP = Decimal("0.05")
MIN_UNCONFIRMED_CONFIDENCE = 0.8
# An amount alone on its line has at most a currency code beside it.
MAX_UNLABELED_LETTER_COUNT = 3
REFUND_PATTERN = re.compile("refund|return|retour|erstattung|rembours|devoluci|返品|返金", re.I)
REFUNDED_TOTAL_PATTERN = re.compile(r"refund|(?<![\w-])-[$£€¥]?\d|[.,]\d\d-$", re.I)


@dataclass(frozen=True)
class Entry:
    role: Role
    # Zero when the line has no amount.
    amount: Decimal
    line: Line


def find_signed_total(lines: Sequence[Line], currency: str | None) -> Decimal | None:
    """Return the total, negative for a purchase, or None if it is missing or contradicted."""
    entries = _build_entries(lines, detect_fraction_digit_count(lines, currency))
    stated_index = _find_stated_total_index(entries)
    paid_amount = _find_paid_amount(entries)
    if stated_index is None:
        return -paid_amount if paid_amount else None

    total = _find_total_with_tip(entries[stated_index:]) or _reconcile_total(
        entries, stated_index, paid_amount
    )
    if total is None:
        return None
    return total if _is_refund(lines, entries[stated_index].line) else -total


def _build_entries(lines: Sequence[Line], fraction_digit_count: int) -> list[Entry]:
    entries = []
    for line, next_line in pairwise([*lines, Line("")]):
        role = classify_line(line.text)
        amounts = find_amounts(line.text, fraction_digit_count)
        if not amounts and role != Role.OTHER and _is_bare_number(next_line.text):
            amounts = find_amounts(next_line.text, fraction_digit_count)
        if role in SUM_ROLES and len(set(amounts)) > 1:
            # The line totals the columns of a table, such as net amount and tax.
            role = Role.POSSIBLE_TOTAL
        amount = amounts[-1] if amounts else Decimal(0)
        if role in TOTAL_ROLES and 0 < amount < CASH_ROUNDING_STEP:
            # "Rounded amount" can label the adjustment as well as its result.
            role = Role.ROUNDING
        entries.append(Entry(role, amount, line))
    return entries


def _is_bare_number(text: str) -> bool:
    return (
        len(re.findall(r"\d[\d.,]*", text)) == 1
        and sum(map(str.isalpha, text)) <= MAX_UNLABELED_LETTER_COUNT
        and classify_line(text) == Role.OTHER
    )


def _find_stated_total_index(entries: Sequence[Entry]) -> int | None:
    """Return the index of the last total before the payment or the tax table."""
    stated_index = None
    for index, entry in enumerate(entries):
        is_payment = entry.role in (*PAYMENT_ROLES, Role.CHANGE) and entry.amount
        if stated_index is not None and (is_payment or entry.role == Role.TAX_TABLE_HEADER):
            break
        if entry.role not in TOTAL_ROLES or not entry.amount:
            continue
        if stated_index is None or _is_total_superseded(entries[stated_index : index + 1]):
            stated_index = index
    return stated_index


def _is_total_superseded(entries: Sequence[Entry]) -> bool:
    """Return whether the total that ends `entries` replaces the total that starts them."""
    earlier, *adjustments, later = entries
    difference = abs(later.amount - earlier.amount)
    adjustment_amounts = [entry.amount for entry in adjustments]
    is_explained = difference in (*adjustment_amounts, sum(adjustment_amounts))
    if later.role == Role.FINAL_TOTAL or difference <= CASH_ROUNDING_STEP or is_explained:
        return True
    return earlier.role == Role.TOTAL and later.amount > earlier.amount


def _find_paid_amount(entries: Sequence[Entry]) -> Decimal | None:
    """Return the first net payment that a sum, or with change given any other line, confirms."""
    confirming_roles = {*SUM_ROLES, Role.AMOUNT_PAID}
    if _get_change(entries):
        confirming_roles.add(Role.OTHER)
    confirming_amounts = [entry.amount for entry in entries if entry.role in confirming_roles]
    for net_payment in _list_net_payments(entries):
        if any(_is_rounding_of(net_payment, amount) for amount in confirming_amounts):
            return net_payment
    return None


def _list_net_payments(entries: Sequence[Entry]) -> list[Decimal]:
    """Return all payments together less the change, then each payment alone less the change."""
    # Before the first sum, a payment keyword belongs to a product, such as a birthday card.
    sum_indexes = (
        index
        for index, entry in enumerate(entries)
        if entry.role in (*TOTAL_ROLES, Role.SUBTOTAL) and entry.amount
    )
    summary = entries[next(sum_indexes, 0) :]
    # A card slip repeats its payment, hence the set.
    payments = {entry.amount for entry in summary if entry.role in PAYMENT_ROLES}
    change = _get_change(summary)
    candidates = [sum(payments, Decimal(0)), *sorted(payments, reverse=True)]
    return [payment - change for payment in candidates if payment > change]


def _get_change(entries: Sequence[Entry]) -> Decimal:
    amounts = [entry.amount for entry in entries if entry.role == Role.CHANGE and entry.amount]
    return amounts[-1] if amounts else Decimal(0)


def _find_total_with_tip(entries: Sequence[Entry]) -> Decimal | None:
    """Return a later amount that equals the total, which starts `entries`, plus a tip."""
    stated, *later_entries = entries
    tips = [entry.amount for entry in later_entries if entry.role == Role.TIP and entry.amount]
    for entry in later_entries:
        if entry.role in (*TOTAL_ROLES, *PAYMENT_ROLES) and entry.amount - stated.amount in tips:
            return entry.amount
    return None


def _reconcile_total(
    entries: Sequence[Entry], stated_index: int, paid_amount: Decimal | None
) -> Decimal | None:
    """Check the stated total against the payment, since OCR can misread a digit of either."""
    stated = entries[stated_index]
    total = _apply_rounding(stated.amount, entries[stated_index + 1 :])
    net_payments = _list_net_payments(entries)
    for net_payment in net_payments:
        if _is_rounding_of(net_payment, total):
            return net_payment
    later_amounts = {entry.amount for entry in entries[stated_index:] if entry.role in SUM_ROLES}
    if paid_amount in later_amounts:
        return paid_amount
    if sum(entry.amount == stated.amount for entry in entries) > 1:
        return total
    if net_payments and _get_change(entries[stated_index:]):
        return paid_amount or (total if _is_sum_of_preceding(entries, stated_index) else None)
    return total if stated.line.confidence >= MIN_UNCONFIRMED_CONFIDENCE else None


def _apply_rounding(total: Decimal, later_entries: Sequence[Entry]) -> Decimal:
    """Apply a rounding line that no further total follows. Its sign is often illegible."""
    for entry in takewhile(lambda entry: entry.role != Role.CHANGE, later_entries):
        if entry.role == Role.ROUNDING:
            for candidate in (entry.amount, total + entry.amount, total - entry.amount):
                if _is_rounding_of(candidate, total):
                    return candidate
    return total


def _is_rounding_of(candidate: Decimal, amount: Decimal) -> bool:
    is_near = abs(candidate - amount) < CASH_ROUNDING_STEP
    return candidate == amount or (is_near and candidate % CASH_ROUNDING_STEP == 0)


def _is_sum_of_preceding(entries: Sequence[Entry], index: int) -> bool:
    """Return whether the lines just above `index`, such as subtotal and tax, add up to it."""
    amounts = [entry.amount for entry in reversed(entries[:index])]
    return entries[index].amount in accumulate(amounts)


def _is_refund(lines: Sequence[Line], total_line: Line) -> bool:
    # Neither sign is enough alone: most receipts print a returns policy, and a dash can be a rule.
    has_refund_word = any(REFUND_PATTERN.search(line.text) for line in lines)
    return has_refund_word and REFUNDED_TOTAL_PATTERN.search(total_line.text) is not None
