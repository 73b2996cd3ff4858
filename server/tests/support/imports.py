"""Helpers of the CSV import tests."""


def build_csv(*rows):
    """Return CSV text with the keys of `rows` as headings. No value is quoted."""
    headings = list(dict.fromkeys(heading for row in rows for heading in row))
    records = [headings, *([str(row.get(heading, "")) for heading in headings] for row in rows)]
    return "".join(",".join(record) + "\r\n" for record in records)


async def post_import(client, kind, *rows):
    files = {"file": ("import.csv", build_csv(*rows).encode())}
    return await client.post(f"/officer/imports/{kind}", files=files)


async def get_preview(client, kind, *rows):
    files = {"file": ("import.csv", build_csv(*rows).encode())}
    return (await client.post(f"/officer/imports/{kind}/preview", files=files)).json()


def list_error_cells(report):
    return [(error["row"], error["column"]) for error in report["errors"]]
