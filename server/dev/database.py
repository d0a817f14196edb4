"""Creates and drops the development and test databases."""

import psycopg
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url


def create_database_if_absent(database_url: str, template_url: str = "postgresql:///template0") -> None:
    database_name = str(make_url(database_url).database)
    template_name = sql.Identifier(str(make_url(template_url).database))
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE {}")
            connection.execute(statement.format(sql.Identifier(database_name), template_name))


def drop_database(database_url: str) -> None:
    database_name = sql.Identifier(str(make_url(database_url).database))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(database_name))


def _connect_to_server(database_url: str) -> psycopg.Connection[TupleRow]:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True)
