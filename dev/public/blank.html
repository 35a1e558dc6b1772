<!doctype html>
<!-- The browser tests clear this origin's storage from here, without starting the app. -->
<title>Blank</title>
<link rel="icon" href="data:," />
