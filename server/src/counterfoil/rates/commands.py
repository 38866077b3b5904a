from datetime import datetime
from pathlib import Path

import click
from flask.cli import AppGroup

from counterfoil.rates.clock import get_today
from counterfoil.rates.parsing import MAX_FILE_BYTES, parse_ecb_file, parse_inforeuro_file
from counterfoil.rates.publications import MalformedFileError, Publication
from counterfoil.rates.refresh import DEFAULT_MONTH_LIMIT, list_missing_months, refresh_rates
from counterfoil.rates.store import save_publications

group = AppGroup("rates", help="Load official exchange rates.")


@group.command("refresh")
@click.option(
    "--all-months",
    is_flag=True,
    help=f"Download every missing InforEuro month, not only the newest {DEFAULT_MONTH_LIMIT}.",
)
def run_refresh(all_months: bool) -> None:
    """Download the missing publications now."""
    result = refresh_rates(None if all_months else DEFAULT_MONTH_LIMIT)
    click.echo(f"Publications added: {result.added_count}.")
    if missing_months := list_missing_months(get_today()):
        click.echo(f"InforEuro months still missing: {len(missing_months)}.")
    if result.errors:
        raise click.ClickException("\n".join(result.errors))


@group.command("import")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option(
    "--month",
    type=click.DateTime(["%Y-%m"]),
    metavar="YYYY-MM",
    help="The month of an InforEuro file, which has no date of its own.",
)
def import_file(path: Path, month: datetime | None) -> None:
    """Import a file of the ECB (.zip, .csv, .xml) or of InforEuro (.json)."""
    try:
        publications = _read_publications(path, month)
        added_count = save_publications(publications, get_today())
    except MalformedFileError as error:
        raise click.ClickException(f"Nothing was imported. {error}") from error
    skipped_count = len(publications) - added_count
    click.echo(f"Publications added: {added_count}. Already stored: {skipped_count}.")


def _read_publications(path: Path, month: datetime | None) -> list[Publication]:
    with path.open("rb") as file:
        content = file.read(MAX_FILE_BYTES + 1)
    if month:
        return [parse_inforeuro_file(month.date(), content)]
    if path.suffix.lower() == ".json":
        raise click.UsageError("An InforEuro file has no date: pass --month YYYY-MM.")
    return parse_ecb_file(path.name, content)
