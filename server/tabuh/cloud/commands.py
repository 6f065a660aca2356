import click
from flask import Blueprint

from tabuh.cloud.link_code import format_link_code, generate_relay_access

blueprint = Blueprint("cloud_commands", __name__, cli_group=None)


@blueprint.cli.command("create-link-code")
@click.option("--host", required=True, help="The relay's DNS name or IPv4 address.")
@click.option("--ssh-port", default=22, show_default=True)
@click.option("--username", required=True, help="The site's account on the relay.")
@click.option("--public-port", type=int, required=True, help="The port that phones connect to.")
@click.option("--host-key", required=True, help="The relay's ssh_host_ed25519_key.pub line.")
def create_link_code(
    host: str, ssh_port: int, username: str, public_port: int, host_key: str
) -> None:
    """Print a new authorized_keys line for the relay and the matching link code."""
    try:
        access = generate_relay_access(host, ssh_port, username, public_port, host_key)
    except ValueError as error:
        raise click.UsageError(str(error)) from error
    click.echo(f"authorized_keys line:\n{access.format_authorized_key()}\n")
    click.echo(f"Link code:\n{format_link_code(access)}")
