"""Prints PROJ's EPSG and Esri systems as JSON, each with points that PROJ itself transformed."""

import json
import math
import os
import sqlite3
import sys
from collections import defaultdict

from osgeo import gdal, osr

gdal.UseExceptions()
gdal.PushErrorHandler("CPLQuietErrorHandler")
osr.SetPROJEnableNetwork(False)

path = next(p for d in osr.GetPROJSearchPaths() if os.path.exists(p := f"{d}/proj.db"))
db = sqlite3.connect(f"file:{path}?mode=ro", uri=True)
db.row_factory = sqlite3.Row
ARCSEC = math.pi / 648_000
WGS84 = 6326
UNKNOWN_ACCURACY_M = 99

factors = {r[0]: r[1] for r in db.execute("select code, conv_factor from unit_of_measure")}
onshore = {
    r["name"].removesuffix(" - onshore"): r
    for r in db.execute("select * from extent where name like '% - onshore' and not deprecated")
}
extents = {
    (r["t"], r["a"], r["c"]): r
    for r in db.execute(
        """select object_table_name t, object_auth_name a, object_code c, e.* from usage
           join extent e on e.auth_name = extent_auth_name and e.code = extent_code
           where west_lon is not null order by (east_lon - west_lon) * (north_lat - south_lat)"""
    )
}
aliases = defaultdict(list)
for r in db.execute("select * from alias_name"):
    aliases[r["table_name"], r["auth_name"], r["code"]].append(r["alt_name"])
geodetic = {
    (r["auth_name"], r["code"]): r
    for r in db.execute(
        """select g.* from geodetic_crs g
           join geodetic_datum d on d.auth_name = datum_auth_name and d.code = datum_code
           join ellipsoid e on e.auth_name = ellipsoid_auth_name and e.code = ellipsoid_code
           where g.auth_name in ('EPSG', 'ESRI') and celestial_body_code = 'EARTH'
           and typeof(datum_code) = 'integer' order by g.auth_name, g.deprecated, g.code"""
    )
}


def box(extent):
    return [extent[side] for side in ("west_lon", "south_lat", "east_lon", "north_lat")]


def reference(authority, code):
    srs = osr.SpatialReference()
    srs.SetFromUserInput(f"{authority}:{code}")
    srs.SetAxisMappingStrategy(osr.OAMS_TRADITIONAL_GIS_ORDER)
    return srs


def ends(row):
    pair = [geodetic.get((row[f"{e}_crs_auth_name"], row[f"{e}_crs_code"])) for e in ("source", "target")]
    return [end["datum_code"] for end in pair] if all(pair) else (None, None)


def position_vector(row):
    """Any Helmert variant as the seven numbers of +towgs84."""
    move = [row[f"t{a}"] * factors[row["translation_uom_code"]] for a in "xyz"]
    if row["rx"] is None:
        return move + [0] * 4
    sign = -1 if "Frame" in row["method_name"] or "CF" in row["method_name"] else 1
    rx, ry, rz = (sign * row[f"r{a}"] * factors[row["rotation_uom_code"]] for a in "xyz")
    scale = row["scale_difference"] * factors[row["scale_difference_uom_code"]]
    if row["px"] is not None:
        x, y, z = row["px"], row["py"], row["pz"]
        turned = [scale * x - rz * y + ry * z, rz * x + scale * y - rx * z, rx * y - ry * x + scale * z]
        move = [m - t for m, t in zip(move, turned)]
    return move + [rx / ARCSEC, ry / ARCSEC, rz / ARCSEC, scale * 1e6]


def read_shifts():
    """Each datum's shifts to WGS 84: direct ones or, failing those, through a datum that has some."""
    steps = defaultdict(list)
    for row in db.execute(
        """select * from helmert_transformation h where not deprecated and rate_tx is null
           and epoch is null and auth_name in ('EPSG', 'ESRI') and not exists (
             select 1 from supersession where superseded_code = h.code and same_source_target_crs
             and superseded_table_name = 'helmert_transformation'
             and replacement_table_name = 'helmert_transformation') order by code"""
    ):
        source, target = ends(row)
        extent = extents.get(("helmert_transformation", row["auth_name"], row["code"]))
        if source == target or not extent:
            continue
        step = {
            # A country's box with its waters often covers a neighbour's coast.
            "area": box(onshore.get(extent["name"], extent)),
            "accuracyM": min(UNKNOWN_ACCURACY_M if row["accuracy"] is None else row["accuracy"], UNKNOWN_ACCURACY_M),
            "offshore": "offshore" in extent["name"] and "onshore" not in extent["name"],
            "epsg": row["auth_name"] == "EPSG",
        }
        values = position_vector(row)
        steps[source].append((target, {**step, "values": values}))
        steps[target].append((source, {**step, "values": [-v for v in values]}))
    same = {"area": [-180, -90, 180, 90], "accuracyM": 0, "offshore": False, "epsg": True, "values": [0] * 7}
    shifts = {WGS84: [same]}

    def extend(epsg):
        known = dict(shifts)
        for source, routes in steps.items():
            found = []
            for target, step in routes:
                if source not in known and target in known and step["epsg"] == epsg:
                    last = min(known[target], key=lambda s: (s["offshore"], s["accuracyM"]))
                    values = [a + b for a, b in zip(step["values"], last["values"])]
                    found.append({**step, "values": values, "accuracyM": step["accuracyM"] + last["accuracyM"]})
            if found:
                shifts[source] = found
        for row in db.execute("select * from other_transformation where method_code = 9601"):
            source, target = ends(row)  # the same datum from another prime meridian
            if source not in shifts and target in shifts:
                shifts[source] = shifts[target]

    for epsg in (True, True, False, False):
        extend(epsg)
    for row in geodetic.values():
        # County grids that enlarge the ellipsoid and keep NAD83's latitudes and longitudes.
        if row["name"].startswith("GCS_NAD_1983_HARN_Adj_"):
            shifts[row["datum_code"]] = [{**same, "accuracyM": 2, "values": []}]
    return shifts


def sample_points(area):
    west, south, east, north = area
    east += 360 if east < west else 0
    for s, t in ((0.5, 0.5), (0.3, 0.25), (0.7, 0.8)):
        yield (west + s * (east - west) + 180) % 360 - 180, south + t * (north - south)


to_wgs84 = {}


def read_system(table, row, base):
    srs = reference(row["auth_name"], row["code"])
    # GDAL reads a withdrawn code as its replacement, which may stand on another datum.
    base = geodetic.get((srs.GetAuthorityName("GEOGCS"), int(srs.GetAuthorityCode("GEOGCS") or 0)), base)
    key = base["auth_name"], base["code"]
    if key not in to_wgs84:
        own = reference(*key)
        to_wgs84[key] = own, osr.CoordinateTransformation(own, reference("EPSG", 4326))
    own, shift = to_wgs84[key]
    project = osr.CoordinateTransformation(own, srs)
    meridian, degrees = float(own.GetAttrValue("PRIMEM", 1)), math.degrees(own.GetAngularUnits())
    extent = extents[table, row["auth_name"], row["code"]]
    points = []
    for lon, lat in sample_points(box(extent)):
        native = (lon - meridian) / degrees, lat / degrees
        xy, wgs84 = project.TransformPoint(*native)[:2], shift.TransformPoint(*native)[:2]
        if all(map(math.isfinite, xy + wgs84)):
            points.append({"xy": xy, "own": [lon, lat], "wgs84": wgs84})
    wkts = []
    for dialect in ("WKT2_2019", "WKT1_GDAL", "WKT1_ESRI"):
        try:
            wkts.append(srs.ExportToWkt([f"FORMAT={dialect}"]))
        except RuntimeError:
            pass
    return {
        "code": f"{row['auth_name']}:{row['code']}",
        "name": row["name"],
        "deprecated": bool(row["deprecated"]),
        "datum": base["datum_code"],
        "conversion": row["conversion_code"] if table == "projected_crs" and row["conversion_auth_name"] == "EPSG" else None,
        "northFirst": srs.GetDataAxisToSRSAxisMapping()[0] == 2,
        "areaName": extent["name"],
        "area": box(extent),
        "wkts": wkts,
        "points": points,
    }


def read_systems():
    rows = [("geodetic_crs", r, r) for r in geodetic.values() if r["type"].startswith("geographic")]
    for r in db.execute("select * from projected_crs where auth_name in ('EPSG', 'ESRI')").fetchall():
        if base := geodetic.get((r["geodetic_crs_auth_name"], r["geodetic_crs_code"])):
            rows.append(("projected_crs", r, base))
    for row in rows:
        try:
            yield read_system(*row)
        except (RuntimeError, KeyError, TypeError):
            continue  # PROJ cannot use it either


def read_datums():
    shifts, datums = read_shifts(), {}
    for (authority, code), row in geodetic.items():
        if row["type"] != "geographic 2D":
            continue
        key = row["datum_auth_name"], row["datum_code"]
        if key[1] not in datums:
            srs = reference(authority, code)
            full = db.execute("select name from geodetic_datum where auth_name = ? and code = ?", key).fetchone()[0]
            datums[key[1]] = {
                "code": key[1],
                "deprecated": bool(row["deprecated"]),
                "names": [row["name"], full],
                "aliases": list(aliases[("geodetic_datum", *key)]),
                "semiMajorM": srs.GetSemiMajor(),
                "inverseFlattening": srs.GetInvFlattening(),
                "meridianDeg": float(srs.GetAttrValue("PRIMEM", 1)),
                "shifts": shifts.get(key[1], []),
            }
        datums[key[1]]["aliases"] += aliases["geodetic_crs", authority, code]
    return list(datums.values())


def read_ellipsoids():
    for r in db.execute("select * from ellipsoid where auth_name = 'EPSG'"):
        a, b = r["semi_major_axis"], r["semi_minor_axis"]
        yield [r["code"], a * factors[r["uom_code"]], r["inv_flattening"] or (a / (a - b) if b and a != b else 0)]


json.dump(
    {
        "versions": dict(db.execute("select key, value from metadata").fetchall()),
        "units": [list(r) for r in db.execute(
            """select code, name, conv_factor from unit_of_measure where type = 'length'
               and auth_name = 'EPSG' and name not like '% per %' and name not like 'Bin %'"""
        )],
        "ellipsoids": list(read_ellipsoids()),
        "datums": read_datums(),
        "systems": list(read_systems()),
    },
    sys.stdout,
)
