import click
from flask import Blueprint

from tabuh.database import db
from tabuh.recovery.service import list_admins
from tabuh.users.join_codes import build_invitation, issue_join_code

blueprint = Blueprint("recovery_commands", __name__, cli_group=None)


@blueprint.cli.command("recover-admin")
@click.argument("name", required=False)
def recover_admin(name: str | None) -> None:
    """Print a join code for the Administrator called NAME. NAME is optional if there is one."""
    admins = list_admins()
    matches = [admin for admin in admins if name in (None, admin.display_name)]
    if not matches or (name is None and len(matches) > 1):
        names = ", ".join(repr(admin.display_name) for admin in admins) or "none"
        raise click.UsageError(f"NAME must be an Administrator's name. Administrators: {names}.")
    invitation = build_invitation(issue_join_code(matches[0]))
    db.session.commit()
    click.echo(f"Administrator: {matches[0].display_name}")
    click.echo(f"Code: {invitation.code}")
    click.echo(f"Address: {invitation.address}")
    click.echo(f"Fingerprint: {invitation.cert_fingerprint}")
