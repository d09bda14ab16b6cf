"""What an organization sells and where, as its running rules state it."""

from uuid import UUID

from sqlalchemy.orm import Session

from certame.matching.models import MonitoringRule
from certame.matching.rule_terms import get_rule_terms
from certame.matching.running_rules import load_running_rules
from certame.reference.municipalities import get_municipality


def load_trade_rules(session: Session, org_id: UUID) -> list[MonitoringRule]:
    """Return the running rules that have a code or a keyword, oldest first."""
    rules = load_running_rules(session, MonitoringRule.org_id == org_id)
    return [rule for rule in rules if not get_rule_terms(rule).matches_everything]


def list_sector_ids(rules: list[MonitoringRule]) -> set[str]:
    return {sector_id for rule in rules for sector_id in get_rule_terms(rule).sector_ids}


def list_states(rules: list[MonitoringRule]) -> set[str]:
    """Return the states that the rules' regions touch, or none if a rule covers the country."""
    region_lists = [rule.list_regions() for rule in rules]
    if not all(region_lists):
        return set()
    return {
        get_municipality(region).uf if region.isdigit() else region
        for regions in region_lists
        for region in regions
    }
