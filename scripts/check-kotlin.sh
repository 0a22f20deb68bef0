#!/usr/bin/env bash
# Lints all Kotlin, then compiles and tests the files that need no Android SDK.
# Takes ktlint, kotlinc and java from PATH. JUNIT_CLASSPATH overrides the jars of Debian's junit4.
set -euo pipefail
cd "$(dirname "$0")/.."

source_directory=mobile/android/app/src
junit_classpath=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}

for tool in ktlint kotlinc java; do
  if ! command -v "$tool" >/dev/null; then
    echo "$tool is not on PATH" >&2
    exit 1
  fi
done
if [ ! -f "${junit_classpath%%:*}" ]; then
  echo "JUnit 4 is not at ${junit_classpath%%:*}; set JUNIT_CLASSPATH" >&2
  exit 1
fi

ktlint --relative "$source_directory/**/*.kt"

platform_imports='^import (android|androidx|com\.facebook|org\.json)\.'
source_files=()
while IFS= read -r file; do
  source_files+=("$file")
done < <(grep -rLE --include='*.kt' "$platform_imports" "$source_directory")

test_classes=()
while IFS= read -r file; do
  class_path=${file#"$source_directory/test/java/"}
  class_path=${class_path%.kt}
  test_classes+=("${class_path//\//.}")
done < <(find "$source_directory/test/java" -name '*Test.kt')

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

# The language and API versions are those of kotlinVersion in mobile/android/build.gradle.
kotlinc -Werror -language-version 2.1 -api-version 2.1 -include-runtime \
  -classpath "$junit_classpath" -d "$output_directory/tests.jar" "${source_files[@]}"
java -classpath "$output_directory/tests.jar:$junit_classpath" \
  org.junit.runner.JUnitCore "${test_classes[@]}"
