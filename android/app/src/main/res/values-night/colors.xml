<resources>
    <color name="control">#8FBBF0</color>
</resources>
