"""Previewing and importing a file. Both check it in the same way, and an import is all or none."""

import asyncio
from typing import Any
from uuid import UUID

from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.errors import ConflictError, RuleError
from landfall.schemas.imports import ImportKind, ImportReport, RowChange, RowError
from landfall.services.admin.licence_changes import LICENCE_TOPICS
from landfall.services.changes import publish_change
from landfall.services.imports.licences import LicencePlan
from landfall.services.imports.plans import ImportPlan, Row
from landfall.services.imports.quota import QuotaPlan
from landfall.services.imports.tables import Table, TableRow, read_table

PLAN_CLASSES: dict[ImportKind, type[ImportPlan[Any]]] = {
    ImportKind.LICENCES: LicencePlan,
    ImportKind.QUOTA: QuotaPlan,
}
MAX_QUOTED_VALUE_LENGTH = 100
UNHEADED_VALUE_MESSAGE = (
    "This value has no column heading. If it is part of the value before it, remove the comma."
)


def build_template(kind: ImportKind) -> str:
    return ",".join(PLAN_CLASSES[kind].row_model.model_fields) + "\r\n"


def describe_validation_error(detail: ErrorDetails) -> str:
    if detail["type"] == "missing":
        return "Fill this in, or remove the row if it is a note or a total."
    if detail["loc"][0] == "holder_email":
        return "Write one email address, like name@example.com."
    return detail["msg"].removeprefix("Value error, ").replace("Input", "This").rstrip(".") + "."


def build_row_error(table: Table, row: TableRow, field_name: str | None, message: str) -> RowError:
    value = row.cells.get(field_name) if field_name else row.unheaded_value
    return RowError(
        row=row.number,
        column=field_name and table.headings.get(field_name, field_name),
        value=value and value[:MAX_QUOTED_VALUE_LENGTH],
        message=message,
    )


def parse_rows(
    table: Table, row_model: type[Row]
) -> tuple[list[tuple[TableRow, Row]], list[RowError]]:
    """Return the rows whose cells are all valid, and the errors of the others."""
    parsed_rows = []
    errors = []
    for table_row in table.rows:
        if table_row.unheaded_value:
            errors.append(build_row_error(table, table_row, None, UNHEADED_VALUE_MESSAGE))
            continue
        try:
            parsed_rows.append((table_row, row_model.model_validate(table_row.cells)))
        except ValidationError as error:
            for detail in error.errors():
                message = describe_validation_error(detail)
                errors.append(build_row_error(table, table_row, str(detail["loc"][0]), message))
    return parsed_rows, errors


async def fill_plan(session: AsyncSession, plan: ImportPlan[Row], content: bytes) -> ImportReport:
    # A large file takes long enough to parse that it would stall other requests.
    table = await asyncio.to_thread(read_table, content, plan.row_model)
    parsed_rows, errors = await asyncio.to_thread(parse_rows, table, plan.row_model)
    await plan.load_records(session, [row for _, row in parsed_rows])

    changes = []
    unchanged_count = 0
    for table_row, row in parsed_rows:
        try:
            change = plan.add_row(row)
        except RuleError as error:
            errors.append(build_row_error(table, table_row, error.field, error.message))
            continue
        if change is None:
            unchanged_count += 1
        else:
            changes.append(
                RowChange(row=table_row.number, licence_number=row.licence_number, **vars(change))
            )
    return ImportReport(
        changes=changes,
        errors=sorted(errors, key=lambda error: error.row),
        unchanged_count=unchanged_count,
        invitation_count=plan.invitation_count,
        ignored_columns=table.ignored_headings,
    )


async def preview_file(session: AsyncSession, kind: ImportKind, content: bytes) -> ImportReport:
    return await fill_plan(session, PLAN_CLASSES[kind](), content)


async def import_file(
    session: AsyncSession, officer_id: UUID, kind: ImportKind, content: bytes
) -> ImportReport:
    plan = PLAN_CLASSES[kind]()
    report = await fill_plan(session, plan, content)
    if report.errors:
        first_error = report.errors[0]
        location = f"Row {first_error.row}, {first_error.column or first_error.value}"
        raise RuleError("invalid_rows", f"Nothing was imported. {location}: {first_error.message}")

    try:
        await plan.write_changes(session, officer_id)
        await session.flush()
    except IntegrityError as error:
        message = "Nothing was imported: someone has just added one of these. Check the file again."
        raise ConflictError("import_conflict", message) from error
    if report.changes:
        await publish_change(session, LICENCE_TOPICS, None)
    return report
