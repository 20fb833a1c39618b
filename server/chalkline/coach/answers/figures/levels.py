"""Single readings, and how a level such as weight has changed."""

from dataclasses import replace

from chalkline.analytics.formulas.daily_values import DailyValues, get_span_days
from chalkline.analytics.formulas.trend import RATE_WINDOW_DAYS, compute_weekly_rate
from chalkline.coach.answers.figures.conditions import build_condition
from chalkline.coach.answers.figures.sample import Finding, Sample
from chalkline.coach.answers.wording import describe_difference, format_value, get_noun
from chalkline.coach.formatting import emphasize_text, format_date, format_quantity
from chalkline.core.date_range import DAYS_PER_WEEK, DateRange
from chalkline.parsing.commands.questions import QueryMetric

MAX_SAFE_WEEKLY_LOSS = 0.01
UP_OR_DOWN = ("up {}", "down {}")


def find_reading(sample: Sample, query: QueryMetric) -> Finding:
    """Return the first day that meets the query's condition, or for any other operation the last."""
    metric, condition = sample.metric, build_condition(sample, query)
    matches = condition.list_matches()
    if not matches:
        return Finding(
            [f"There’s no {condition.unit} {sample.label} when you {condition.description}."]
        )
    order, day = ("first", matches[0]) if query.operation == "first" else ("last", matches[-1])
    value, today = condition.values[day], sample.context.today
    when = (
        sample.describe_day(day)
        if condition.unit == "day"
        else f"in the week of {format_date(day, today)}"
    )
    figure = emphasize_text(format_value(metric, value))
    if metric.is_day_count or query.threshold:
        age = f", {(today - day).days} days ago" if (today - day).days > 1 else ""
        detail = "" if metric.is_day_count else f", with {figure}"
        sentence = f"You {order} {condition.description} {emphasize_text(when)}{age}{detail}."
    elif sample.date_range.day_count == 1:
        sentence = f"Your {get_noun(metric)} was {figure} {when}."
    else:
        sentence = f"Your {order} {get_noun(metric)}{f' {sample.label}' if query.periods else ''} was {figure}, {when}."
    return Finding([sentence], value, [day])


def find_change(sample: Sample, query: QueryMetric) -> Finding:
    metric, values = sample.metric, sample.values
    if len(values) < 2:
        reading = find_reading(sample, query)
        remark = f"That’s the only one {sample.label}, so there’s no change to give."
        return replace(reading, sentences=[*reading.sentences, remark], value=None)
    first_day, last_day, today = min(values), max(values), sample.context.today
    difference = values[last_day] - values[first_day]
    change = emphasize_text(describe_difference(metric, difference, UP_OR_DOWN))
    sentence = (
        f"Your {get_noun(metric)} {'is' if today in sample.date_range else 'was'} {change} {sample.label}, "
        f"from {format_value(metric, values[first_day])} on {format_date(first_day, today)} "
        f"to {format_value(metric, values[last_day])} on {format_date(last_day, today)}."
    )
    return Finding([sentence, *describe_related_change(sample)], difference)


def describe_related_change(sample: Sample) -> list[str]:
    """Add the trend to scale weight, and the load on the bar to an estimated 1RM."""
    metric = sample.metric
    related = {
        "weight": ("weight_trend", "Trend weight, which evens out daily swings,"),
        "e1rm": (f"top_load:{metric.subject}", "Your top set"),
    }
    if metric.name not in related:
        return []
    key, subject = related[metric.name]
    first, *_, last = sample.load_related(key).values()
    change = describe_difference(metric, last - first, UP_OR_DOWN)
    return [f"{subject} is {change}, at {format_value(metric, last)}."]


def find_rate(sample: Sample, query: QueryMetric) -> Finding:
    if sample.metric.entry_kind != "weight":
        return find_change(sample, query)
    trend = sample.load_related("weight_trend")
    window_days = sample.date_range.day_count if query.periods else RATE_WINDOW_DAYS
    rate = compute_weekly_rate(trend, window_days)
    if rate is None:
        return Finding(
            [
                "A weekly rate needs weigh-ins at least a week apart.",
                *find_change(sample, query).sentences,
            ]
        )
    span = (
        sample.label
        if query.periods
        else f"over the last {min(window_days, get_span_days(trend))} days"
    )
    current = trend[max(trend)]
    figure = emphasize_text(f"{format_quantity(abs(rate), sample.metric.unit, 2)} a week")
    sentences = [
        f"Your trend weight {'fell' if rate < 0 else 'rose'} by {figure} {span}, "
        f"to {format_value(sample.metric, current)}.",
        f"That’s {abs(rate) / current:.1%} of your body weight a week.",
    ]
    if -rate / current > MAX_SAFE_WEEKLY_LOSS:
        sentences.append("Losing over 1% a week risks muscle, so consider eating a little more.")
    return Finding(sentences, rate)


def describe_trend_weight(sample: Sample) -> list[str]:
    if sample.metric.key != "weight":
        return []
    day = max(sample.values)
    trend = sample.load_related("weight_trend", DateRange(day, day))
    return [f"Your trend weight was {format_value(sample.metric, trend[day])}."]


def find_earlier_reading(sample: Sample) -> Finding:
    """Report that the period is empty, with the reading just before it if there is one."""
    metric = sample.metric
    sentence = f"You have no {get_noun(metric)} logged {sample.label}."
    nearby_range = sample.date_range.get_preceding(2 * DAYS_PER_WEEK)
    values: DailyValues = (
        {} if sample.is_additive else sample.load_related(metric.key, nearby_range)
    )
    if not values:
        return Finding([sentence])
    day = max(values)
    figure = emphasize_text(format_value(metric, values[day]))
    return Finding(
        [sentence, f"The last before that was {figure}, {sample.describe_day(day)}."], days=[day]
    )
