<!doctype html>
<title>Test app</title>
