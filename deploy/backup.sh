#!/bin/sh
# Dumps the database into BACKUP_DIR and keeps the newest BACKUPS_KEPT dumps. A failed dump removes nothing.
set -eu
umask 077
cd "$BACKUP_DIR"
name="household-$(date -u +%Y%m%dT%H%M%SZ).dump"
trap 'rm -f "$name.partial"' EXIT

pg_dump --format=custom --file="$name.partial" --dbname="$DATABASE_URL"
mv "$name.partial" "$name"
printf '%s\n' household-*.dump | sort -r | tail -n "+$((BACKUPS_KEPT + 1))" | while read -r old; do rm -- "$old"; done
echo "Wrote $name"
